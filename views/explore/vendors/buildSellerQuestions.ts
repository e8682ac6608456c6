import type { Crystal, Practice, VendorClaim, Verification } from "@/api/generated";
import { PRACTICES } from "@/constants/vendorLabels";

/** More names would make the question hard to read. */
const MAX_NAMED_CRYSTAL_COUNT = 2;

/** Each question asks for the next piece of evidence that the vendor's record lacks. */
const PRACTICE_QUESTIONS: Record<Practice, Record<Verification | "unclaimed", string>> = {
  ethical_sourcing: {
    unclaimed: "Who digs and polishes your stones, and how are they paid?",
    self_declared: "Has anyone outside your business checked pay and safety at the mines?",
    independently_checked: "Which of your stones does the check on working conditions cover?",
  },
  sustainability: {
    unclaimed: "What happens to the land and water once the digging ends?",
    self_declared: "Can you show a permit or report that backs up your environmental claims?",
    independently_checked: "When was your last environmental check, and what did it find?",
  },
  transparency: {
    unclaimed: "Can you name the country and the mine for the piece I'd be buying?",
    self_declared: "Can I see the paperwork that follows a piece from the mine to you?",
    independently_checked: "Is every piece you sell traced, or only some?",
  },
};

const TREATMENT_QUESTION = "Has the stone been heated, dyed, coated or otherwise treated?";

/** Returns questions that fit the vendor's claims and the crystals that it sells. */
export function buildSellerQuestions(claims: VendorClaim[], crystals: Crystal[]): string[] {
  const questions = PRACTICES.map((practice) => {
    const claim = claims.find((candidate) => candidate.practice === practice);
    return PRACTICE_QUESTIONS[practice][claim?.verification ?? "unclaimed"];
  });

  const namesWithConcerns = crystals
    .filter(({ ethicalNotes }) => ethicalNotes !== "")
    .slice(0, MAX_NAMED_CRYSTAL_COUNT)
    .map(({ name }) => name.toLowerCase());
  if (namesWithConcerns.length > 0) {
    questions.push(
      `I've read about concerns with ${namesWithConcerns.join(" and ")}. Where is yours mined and cut?`,
    );
  }

  return [...questions, TREATMENT_QUESTION];
}
