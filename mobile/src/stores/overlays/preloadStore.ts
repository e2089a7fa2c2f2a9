import { create } from 'zustand';

/** Whether the libraries behind sheets have been evaluated, so that mounting one blocks no tap. */
export const usePreloadStore = create(() => ({ isComplete: false }));
