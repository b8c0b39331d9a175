import { createContext, useContext, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'react-redux';
import { selectSessionExpired } from '../store/server/session';

// What a screen held when a 401 put sign-in in its place. It may include payment
// details, so it lives in memory alone, and goes when the route does.
const Shelf = createContext(new Map());

/** Holds one screen's kept values, until someone other than `userId` signs in. */
export function KeptFor({ userId, children }) {
  const [shelf, setShelf] = useState({ userId, boxes: new Map() });
  if (userId && userId !== shelf.userId) {
    setShelf({ userId, boxes: new Map() });
  }
  return <Shelf value={shelf.boxes}>{children}</Shelf>;
}

/** A Map that the caller gets back, if it was a 401 that unmounted it. */
function useBox(name) {
  const store = useStore();
  const boxes = useContext(Shelf);
  const [box] = useState(() => boxes.get(name) ?? new Map());
  useEffect(
    () => () => {
      if (selectSessionExpired(store.getState())) {
        boxes.set(name, box);
      } else {
        boxes.delete(name);
      }
    },
    [store, boxes, name, box],
  );
  return box;
}

/** useState that lasts through signing in again. The setter takes a value only. */
export function useKeptState(name, initial) {
  const box = useBox(name);
  const [value, setValue] = useState(
    box.has('value') ? box.get('value') : initial,
  );
  function set(next) {
    // A reply that arrives while sign-in is showing is kept too.
    box.set('value', next);
    setValue(next);
  }
  return [value, set];
}

/** useForm that lasts through signing in again. A screen has at most one. */
export function useKeptForm(options) {
  const box = useBox('form');
  const [values] = useState(box.get('values'));
  const form = useForm({
    ...options,
    values,
    resetOptions: { keepDefaultValues: true },
  });
  const { getValues } = form;
  useEffect(
    () => () => {
      box.set('values', getValues());
    },
    [box, getValues],
  );
  return form;
}
