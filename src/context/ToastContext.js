/**
 * Toasts. A modal covers everything behind it, so each has an outlet of its own, and only the
 * outlet mounted last shows them.
 */

import {
  createContext, useContext, useEffect, useId, useState, useSyncExternalStore,
} from 'react';
import PropTypes from 'prop-types';
import { createEmitter } from '../utils/emitter';

const TOAST_MS = 4000;
const NONE = [];

function createToasts() {
  const { subscribe, emit } = createEmitter();
  let toasts = NONE;
  let outlets = [];

  function dismiss(toast) {
    toasts = toasts.filter((other) => other !== toast);
    emit();
  }

  return {
    subscribe,
    shownIn: (outlet) => (toasts.length > 0 && outlet === outlets.at(-1) ? toasts : NONE),
    show(message, kind = 'done') {
      const toast = { message, kind };
      toasts = [...toasts.filter((other) => other.message !== message), toast];
      emit();
      setTimeout(() => dismiss(toast), TOAST_MS);
    },
    addOutlet(outlet) {
      outlets = [...outlets, outlet];
      emit();
      return () => {
        outlets = outlets.filter((other) => other !== outlet);
        emit();
      };
    },
  };
}

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toasts] = useState(createToasts);
  return <ToastContext value={toasts}>{children}</ToastContext>;
}

ToastProvider.propTypes = {
  children: PropTypes.node.isRequired,
};

/** @returns {(message: string, kind?: 'done' | 'badge' | 'error') => void} */
export function useShowToast() {
  return useContext(ToastContext).show;
}

export function useToastOutlet() {
  const toasts = useContext(ToastContext);
  const outlet = useId();
  useEffect(() => toasts.addOutlet(outlet), [toasts, outlet]);
  return useSyncExternalStore(toasts.subscribe, () => toasts.shownIn(outlet));
}
