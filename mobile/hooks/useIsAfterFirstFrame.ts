import { useEffect, useState } from 'react';
import { waitForFrame } from '@/lib/frames';

/** False until the frame in which the component mounted has been drawn. */
export function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    void waitForFrame().then(() => setIsAfterFirstFrame(true));
  }, []);
  return isAfterFirstFrame;
}
