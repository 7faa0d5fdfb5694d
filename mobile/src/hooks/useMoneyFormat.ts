import { usePorts } from '../context/PortsContext';
import { getMoneyFormat, type MoneyFormat } from '../utils/money';
import { useHousehold } from './useHousehold';

/** The household's currency in the phone's locale. */
export function useMoneyFormat(): MoneyFormat {
  return getMoneyFormat(usePorts().region.locale, useHousehold().currency);
}
