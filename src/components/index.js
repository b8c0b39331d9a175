// Barcode is imported by its path, so that its encoders load only with the
// screen that draws one and the wallet opens without them.
export { default as ActivityRow } from './ActivityRow';
export { default as AdBanner } from './AdBanner';
export { default as AdRewarded } from './AdRewarded';
export { default as AmountPanel, amountAsTyped } from './AmountPanel';
export { default as BandedCard } from './BandedCard';
export { default as Button } from './Button';
export { default as Caption } from './Caption';
export { default as CardChooser } from './CardChooser';
export { default as CardFace } from './CardFace';
export { default as Chips } from './Chips';
export { default as ChoiceSheet } from './ChoiceSheet';
export { default as CodeInput } from './CodeInput';
export { default as DetailRows } from './DetailRows';
export {
  default as DialogHost,
  confirm,
  confirmDiscard,
  isAsking,
} from './Dialog';
export { default as Field, FieldNote } from './Field';
export { default as Gradient } from './Gradient';
export { default as Header } from './Header';
export { default as HoldCard } from './HoldCard';
export { default as Icon } from './Icon';
export { default as IconButton } from './IconButton';
export { default as IconWell } from './IconWell';
export { default as LinkRow } from './LinkRow';
export { default as List } from './List';
export { default as Loader } from './Loader';
export { default as NfcNotice } from './NfcNotice';
export { default as Notice } from './Notice';
export { default as OfflineBanner } from './OfflineBanner';
export { default as PagedList } from './PagedList';
export { default as Panel } from './Panel';
export { default as PhoneField } from './PhoneField';
export { default as Receipt } from './Receipt';
export { default as RowLabel } from './RowLabel';
export { default as Screen } from './Screen';
export { default as SectionTitle } from './SectionTitle';
export { default as Sheet } from './Sheet';
export { default as SlideToPay } from './SlideToPay';
export { default as StateView } from './StateView';
export { default as StatusBadge } from './StatusBadge';
export { default as StorageNotice } from './StorageNotice';
export { topTabs } from './TabBar';
export { default as Text } from './Text';
export { default as Timeline } from './Timeline';
export { default as ToastHost, toast } from './Toast';
export { default as Touchable } from './Touchable';
