export function createFakeAppState() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setActive(isActive) {
      [...listeners].forEach((listener) => listener(isActive));
    },
  };
}
