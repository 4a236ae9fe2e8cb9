export type SellerState = object;

export function createSellerState(): SellerState {
  return {};
}
