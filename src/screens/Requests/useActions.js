import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { confirm, toast } from '../../components';
import { selectOnline } from '../../store/device';
import { errorText } from '../../utils/errorText';

/**
 * Gives `button(name, {thunk, icon, tone, onDone})`: the props of a Button that acts and
 * says how it went, in the words under `topic.name`. With a `tone` it asks first.
 */
export default function useActions(topic, who) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const [running, setRunning] = useState(null);

  return function button(name, { thunk, icon, tone, onDone }) {
    const say = part => t(`${topic}.${name}.${part}`, { who });
    const ask = () =>
      confirm({
        icon,
        tone,
        title: say('title'),
        message: say('message'),
        confirmLabel: say('confirm'),
        cancelLabel: t('common.notNow'),
      });

    async function onPress() {
      if (tone && !(await ask())) {
        return;
      }
      setRunning(name);
      try {
        await dispatch(thunk);
        toast(say('done'));
        onDone?.();
      } catch (error) {
        toast(errorText(error), 'error');
      } finally {
        setRunning(null);
      }
    }

    return {
      icon,
      label: say('label'),
      busy: running === name,
      disabled: !online || Boolean(running),
      onPress,
    };
  };
}
