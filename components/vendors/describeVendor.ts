import type { Vendor, VendorClaim } from "@/api/generated";
import { PRACTICE_LABELS, VENDOR_KIND_LABELS } from "@/constants/vendorLabels";

export function isIndependentlyChecked(claim: VendorClaim): boolean {
  return claim.verification === "independently_checked";
}

/** Formats "Mine · Digs its own stones". */
export function describeVendor({ kind, summary }: Vendor): string {
  return summary ? `${VENDOR_KIND_LABELS[kind]} · ${summary}` : VENDOR_KIND_LABELS[kind];
}

/** Formats "Sustainability (checked), Transparency". */
export function describeClaims(claims: VendorClaim[]): string {
  if (claims.length === 0) return "No sourcing claims on record";

  return claims
    .map(
      (claim) =>
        PRACTICE_LABELS[claim.practice] + (isIndependentlyChecked(claim) ? " (checked)" : ""),
    )
    .join(", ");
}
