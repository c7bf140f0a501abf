import { useSelector } from 'react-redux';
import { useAsyncValue } from '../../components/useAsyncValue';
import { useServices } from '../../services/ServicesContext';
import { selectIsOnline } from '../device/deviceSlice';

/** Loads the store's products. The list is empty while they load and when the store is unavailable. */
export function useProducts() {
  const { billing } = useServices();
  const isOnline = useSelector(selectIsOnline);
  const { value, isLoading, reloadValue } = useAsyncValue(() => billing.getProducts(), String(isOnline));
  return { products: value ?? [], isLoading, reloadProducts: reloadValue };
}
