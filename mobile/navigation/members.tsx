export { BuyerNavigation } from './BuyerNavigation';
export { SupplierNavigation } from './SupplierNavigation';
