export const useCompletions = () => [];
