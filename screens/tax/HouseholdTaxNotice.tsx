// PLACEHOLDER
/** Home's notice about the threshold or a due filing. Renders nothing when there is none. */
export function HouseholdTaxNotice() {
  return null
}
