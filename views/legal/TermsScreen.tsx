import type { ReactNode } from "react";

import { LegalDocument, type LegalDocumentProps } from "./LegalDocument";

import { APP_STORE, FREE_ITEM_LIMIT, FREE_MONTHLY_CREDIT_COUNT } from "@/constants/plans";

const TERMS: LegalDocumentProps = {
  title: "Terms",
  updatedOn: "2027-01-09",
  keyPoints: [
    { icon: "image-outline", label: "Your photos and notes stay yours." },
    { icon: "aperture-outline", label: "A photo match is a suggestion, never proof." },
    { icon: "card-outline", label: "Cancel a plan at any time and keep every stone." },
  ],
  sections: [
    {
      heading: "Your account",
      paragraphs: [
        "By using Druzy you agree to these terms. Anyone can browse. To identify, save, post or subscribe you need an account, and you must be old enough to agree to these terms where you live.",
        "Keep your password and email safe, because either can open your account. You can delete your account at any time from your profile.",
      ],
    },
    {
      heading: "Free use and plans",
      paragraphs: [
        `A free account holds ${FREE_ITEM_LIMIT} stones and has ${FREE_MONTHLY_CREDIT_COUNT} identifications each calendar month, counted in UTC. Unused ones don't carry over. An identification counts when it finishes, even if we couldn't recognise the stone. One that fails costs nothing.`,
        `A monthly or yearly plan removes both limits. You pay through ${APP_STORE.name}, at the price shown before you confirm, and the plan renews until you cancel it there. Refunds follow the store's rules. Deleting the app or your account doesn't cancel a plan.`,
        `When a plan ends, you can still view and edit every stone. You can add another once you have fewer than ${FREE_ITEM_LIMIT}.`,
      ],
    },
    {
      heading: "Identification and the guide",
      paragraphs: [
        "A model suggests names from your photo, and it is often wrong. It can't tell you whether a stone is natural, treated, valuable or safe. Ask a gemmologist before you buy or sell on the strength of a name.",
        "Much of the guide, the articles and the horoscopes was written by an AI model, and can contain mistakes. Meanings and horoscopes are tradition, and not medical or financial advice.",
        "Some minerals are toxic. Never put a stone in drinking water, and keep stones away from small children and pets.",
      ],
    },
    {
      heading: "What you add",
      paragraphs: [
        "You keep the rights to your photos and words. You allow us to store and process them to run Druzy, and to show what you post to anyone, until you delete it.",
        "Post only what is yours to share, and follow the community guidelines. A post that three people report is hidden until an editor reviews it. We may remove posts, or stop an account from posting, when it breaks the guidelines or the law.",
      ],
    },
    {
      heading: "Shops and vendors",
      paragraphs: [
        "The businesses in Druzy are independent of us. A vendor's badges show what it says about itself, and aren't a certification. Anything you buy from them is between you and them.",
      ],
    },
    {
      heading: "Our responsibility",
      paragraphs: [
        "We work to keep Druzy available and accurate, but can't promise that it always will be. As far as the law allows, we aren't liable for a loss that comes from relying on an identification, the guide or a listing. Nothing here limits your legal rights as a consumer.",
        "When these terms change, the new version appears here with its date.",
      ],
    },
  ],
};

export function TermsScreen(): ReactNode {
  return <LegalDocument {...TERMS} />;
}
