import type { ReportReason } from "@/api/generated";

export const REPORT_REASONS: Record<ReportReason, { label: string; description: string }> = {
  spam: { label: "Spam", description: "Adverts, scams or repeated posts" },
  offensive: { label: "Offensive", description: "Abusive, hateful or explicit" },
  other: { label: "Other", description: "It breaks another guideline" },
};
