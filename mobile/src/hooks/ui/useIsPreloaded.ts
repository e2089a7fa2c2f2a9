import { createContext, use } from 'react';

export const IsPreloadedContext = createContext(false);

/** Whether the screen is being rendered ahead of its opening. It is hidden then, and runs no effect. */
export const useIsPreloaded = (): boolean => use(IsPreloadedContext);
