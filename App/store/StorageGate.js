export function StorageGate({ children }) {
  return children;
}
