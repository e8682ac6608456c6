import type { ReactNode } from "react";

import { AuthorshipNote } from "./AuthorshipNote";
import { CareSection } from "./CareSection";
import { EntrySummary } from "./EntrySummary";
import { HardnessSection } from "./HardnessSection";
import { MineralFactsSection } from "./MineralFactsSection";
import { SourcingSection } from "./SourcingSection";
import { TraditionSection } from "./TraditionSection";

import type { Crystal } from "@/api/generated";
import { FakesSection } from "@/components/crystals/FakesSection";
import { LookAlikeList } from "@/components/crystals/LookAlikeList";
import { RecentPosts } from "@/components/posts/RecentPosts";
import { RelatedVendors } from "@/components/vendors/RelatedVendors";

export function EntrySections({ crystal }: { crystal: Crystal }): ReactNode {
  return (
    <>
      <EntrySummary crystal={crystal} />
      <CareSection crystal={crystal} />
      <TraditionSection crystal={crystal} />
      <LookAlikeList crystal={crystal} />
      <FakesSection crystal={crystal} />
      <SourcingSection crystal={crystal} />
      <RelatedVendors crystalId={crystal.id} />
      <HardnessSection crystal={crystal} />
      <MineralFactsSection crystal={crystal} />
      <RecentPosts crystalId={crystal.id} />
      <AuthorshipNote crystal={crystal} />
    </>
  );
}
