export { labelOf } from '../../utils/moneyWords';
