export interface Quantity {
  qty: number;
  unit: string;
}
