export const selectHistoryEntryCount = () => 0;
