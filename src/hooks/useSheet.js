import { useState } from 'react';

/** The state of a sheet. content outlives close, so that it does not change while the sheet slides out. */
export default function useSheet() {
  const [state, setState] = useState({ isVisible: false, content: null });
  return {
    ...state,
    open: (content) => setState({ isVisible: true, content }),
    close: () => setState((current) => ({ ...current, isVisible: false })),
  };
}
