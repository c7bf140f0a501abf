/** Stores text files by name in the browser's origin private file system. */
export function createFileStore() {
  async function getFileHandle(fileName, options) {
    const directory = await navigator.storage.getDirectory();
    return directory.getFileHandle(fileName, options);
  }

  return {
    async readText(fileName) {
      const fileHandle = await getFileHandle(fileName);
      const file = await fileHandle.getFile();
      return file.text();
    },
    async writeText(fileName, text) {
      const fileHandle = await getFileHandle(fileName, { create: true });
      await new Blob([text]).stream().pipeTo(await fileHandle.createWritable());
    },
    async deleteFile(fileName) {
      const directory = await navigator.storage.getDirectory();
      await directory.removeEntry(fileName).catch((error) => {
        if (error.name !== 'NotFoundError') throw error;
      });
    },
    async listFileNames() {
      const directory = await navigator.storage.getDirectory();
      return Array.fromAsync(directory.keys());
    },
  };
}
