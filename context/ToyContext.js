// The engine, wired to the device and handed to React.

import { createContext, use, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createToy } from '../engine/toy';
import { onBackButton } from '../services/backButton';
import { onForegroundChange } from '../services/foreground';
import { startSaving } from '../services/saving';
import { useLayout } from './LayoutContext';

const ToyContext = createContext(null);

export function ToyProvider({ device, children }) {
  const [toy] = useState(() => createToy(device));
  const { canvas } = useLayout();
  const isOverlaid = useStore(toy.store, ({ view }) => view !== 'drawing');

  useLayoutEffect(() => toy.setPaper(canvas), [toy, canvas]);
  useEffect(() => onForegroundChange(toy.setForeground), [toy]);
  useEffect(() => (isOverlaid ? onBackButton(toy.backToDrawing) : undefined), [toy, isOverlaid]);
  useEffect(() => {
    startSaving({ toy, storage: device.storage, clock: device.clock });
  }, [toy, device]);

  return <ToyContext value={toy}>{children}</ToyContext>;
}

export const useToy = () => use(ToyContext);

/** Part of the toy's state. The component renders again when that part changes. */
export const useToyState = (select) => useStore(useToy().store, select);

/**
 * Calls `react` when part of the state changes, without rendering. Ticks reach buttons this way.
 * `select` is taken once, so it must not depend on props that change.
 */
export function useToyChange(select, react) {
  const { store } = useToy();
  const [selector] = useState(() => select);
  const onChange = useEffectEvent(react);
  useEffect(() => store.subscribe(selector, (value) => onChange(value)), [store, selector]);
}
