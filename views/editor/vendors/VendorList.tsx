import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { CONTENT_ROW_GAP, ContentRow, THUMBNAIL_SIZE } from "../lists/ContentRow";
import { EmptyList } from "../lists/EmptyList";

import { Avatar } from "@/components/Avatar";
import { EmptyState } from "@/components/EmptyState";
import { PagedList } from "@/components/PagedList";
import { describeClaims } from "@/components/vendors/describeVendor";
import { useVendors } from "@/hooks/vendors";

const REVIEW_DUE_STATUS = { label: "Review due", icon: "time-outline" } as const;

interface VendorListProps {
  search: string | undefined;
  isReviewDue: boolean;
}

export function VendorList({ search, isReviewDue }: VendorListProps): ReactNode {
  const navigation = useNavigation();
  const query = useVendors({ search, isReviewDue: isReviewDue || undefined });
  const emptyState =
    isReviewDue && !search ? (
      <EmptyState
        icon="checkmark-done"
        title="Nothing to review"
        message="Every badge has been reviewed in the past year."
      />
    ) : (
      <EmptyList pluralNoun="vendors" search={search} />
    );

  return (
    <PagedList
      // New criteria start at the top.
      key={`${isReviewDue}:${search}`}
      query={query}
      gap={CONTENT_ROW_GAP}
      emptyState={emptyState}
      renderRow={({ id, name, claims }) => (
        <ContentRow
          title={name}
          description={describeClaims(claims)}
          thumbnail={<Avatar name={name} size={THUMBNAIL_SIZE} />}
          status={claims.some((claim) => claim.isReviewDue) ? REVIEW_DUE_STATUS : undefined}
          onPress={() => navigation.navigate("EditorVendorForm", { vendorId: id })}
        />
      )}
    />
  );
}
