import { useEffect, useState } from 'react';

/** Returns the whole seconds left and a function that starts a new countdown. */
export function useCountdown(initialSeconds) {
  const [now, setNow] = useState(Date.now);
  const [endTime, setEndTime] = useState(now + initialSeconds * 1000);
  const secondsLeft = Math.max(Math.ceil((endTime - now) / 1000), 0);
  const isRunning = secondsLeft > 0;

  // Reads the clock instead of counting ticks, because timers stop in the background.
  useEffect(() => {
    const intervalId = isRunning ? setInterval(() => setNow(Date.now()), 1000) : undefined;
    return () => clearInterval(intervalId);
  }, [isRunning]);

  function startCountdown(seconds) {
    const startTime = Date.now();
    setNow(startTime);
    setEndTime(startTime + seconds * 1000);
  }
  return [secondsLeft, startCountdown];
}
