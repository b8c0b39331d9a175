import { useTranslation } from 'react-i18next';
import { METHOD_GROUPS } from '../../../core/rules/index.js';
import { Choices } from '../../components/ChoiceSheet';
import { METHOD_ICONS } from './methodIcons';

/** Every method by group, saved ones first. One that cannot be used says why. */
export default function MethodList({ choice, onChoose }) {
  const { t } = useTranslation();
  function optionOf({ id, label, method, ...rest }) {
    const reason = choice.whyNot({ id, method, ...rest });
    const hints = id ? 'payment.saved.kinds' : 'payment.method.hints';
    return {
      value: id ?? method,
      icon: METHOD_ICONS[method],
      label: label ?? t(`rules.methods.${method}`),
      hint: reason ?? t(`${hints}.${method}`),
      disabled: Boolean(reason),
    };
  }
  const groups = [
    [t('payment.saved.title'), choice.allSaved],
    ...Object.entries(METHOD_GROUPS).map(([group, methods]) => [
      t(`rules.methodGroups.${group}`),
      methods.map(method => ({ method })),
    ]),
  ];
  return groups.map(
    ([title, methods]) =>
      methods.length > 0 && (
        <Choices
          titled
          key={title}
          title={title}
          options={methods.map(optionOf)}
          value={choice.saved?.id ?? choice.method}
          onChoose={onChoose}
        />
      ),
  );
}
