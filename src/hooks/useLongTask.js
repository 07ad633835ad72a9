import { useState } from 'react';
import { usePreventRemove } from '@react-navigation/native';

// A frame's callbacks run before it is drawn, so the second one follows a finished paint.
const afterPaint = () => new Promise((resolve) => {
  requestAnimationFrame(() => requestAnimationFrame(() => setTimeout(resolve)));
});

/**
 * For work that blocks the JavaScript thread. `run(name, work)` first lets `step` be painted, and
 * keeps the user on the screen until the work is over.
 */
export default function useLongTask() {
  const [step, setStep] = useState(null);
  usePreventRemove(step !== null, () => {});

  async function run(name, work) {
    setStep(name);
    try {
      await afterPaint();
      return await work();
    } finally {
      setStep(null);
    }
  }

  return { step, run };
}
