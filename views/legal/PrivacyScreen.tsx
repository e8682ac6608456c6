import type { ReactNode } from "react";

import { LegalDocument, type LegalDocumentProps } from "./LegalDocument";

import { APP_STORE } from "@/constants/plans";

/** Each sentence describes the app's or the server's behaviour, so it must change with that code. */
const PRIVACY_NOTICE: LegalDocumentProps = {
  title: "Privacy",
  updatedOn: "2027-01-09",
  keyPoints: [
    { icon: "eye-off-outline", label: "No adverts, no trackers and no selling of your data." },
    {
      icon: "lock-closed-outline",
      label: "Your collection is private. Only what you post is public.",
    },
    { icon: "trash-outline", label: "Deleting your account removes your records and photos." },
  ],
  sections: [
    {
      heading: "What we keep",
      paragraphs: [
        "Your email address, display name, plan and count of identifications. Your password is stored only as a hash, from which it can't be read.",
        "What you add: stones, categories, photos, identifications, posts, likes, reports and the people you block.",
        "We use these to run Druzy for you. The only emails that Druzy sends are the sign-in links you ask for.",
      ],
    },
    {
      heading: "Your photos",
      paragraphs: [
        "Druzy reads only the photos that you take or choose. We remove their location and camera details before we store them.",
        "Identification runs on our own servers, and your photos don't train the model. We note which name you chose, and our editors see the totals, without anyone's name or photo, to learn where the model goes wrong.",
        "A private photo opens only through a link that we give to your app, and that expires after a day.",
      ],
    },
    {
      heading: "What other people see",
      paragraphs: [
        "A post is public, even to people without an account: its photo, caption, crystal tag, date and number of likes, with your display name. Editors can also see a hidden post, and why it was reported.",
        "Sharing a stone never shares its notes, intention, storage location or price. Other collectors never see your email address.",
      ],
    },
    {
      heading: "Your location",
      paragraphs: [
        "If you allow it, the directory uses your position while it is open. The app rounds it to about 100 metres before sending, and we don't save it in our database. You can search by city instead.",
      ],
    },
    {
      heading: "Technical records",
      paragraphs: [
        "To limit abuse, we count recent requests by account, IP address and sign-in email for up to an hour. Server logs can also hold the IP address, time and web address of a request, which for the directory includes the rounded position.",
      ],
    },
    {
      heading: "Other companies",
      paragraphs: [
        `Payments go through ${APP_STORE.name}. We learn your plan, its status and its renewal date, and never your card details.`,
        "The companies that host our servers and deliver our email handle data for us. Websites and map apps that you open from Druzy have their own privacy notices.",
      ],
    },
    {
      heading: "On your phone",
      paragraphs: [
        "Druzy keeps a copy of your profile, your collection and the guide, so that they open offline. Signing out erases that copy.",
      ],
    },
    {
      heading: "Your choices",
      paragraphs: [
        "You can change your display name, and edit, export or delete your stones, whenever you like. Deleting a stone deletes its photos, unless a post uses them.",
        "Deleting your account removes your records and photos at once, and signs you out everywhere. If you are an editor, what you added to the guide or to articles stays, without your name.",
        "For a copy of anything else that we hold about you, write to us.",
      ],
    },
  ],
};

export function PrivacyScreen(): ReactNode {
  return <LegalDocument {...PRIVACY_NOTICE} />;
}
