import { Directory, File, Paths } from 'expo-file-system';

/** Stores text files by name in one directory of the app's documents. */
export function createFileStore() {
  const directory = new Directory(Paths.document, 'saved-pages');
  return {
    async readText(fileName) {
      return new File(directory, fileName).text();
    },
    async writeText(fileName, text) {
      directory.create({ idempotent: true });
      // An interrupted write must not damage the previous content.
      const temporaryFile = new File(directory, `${fileName}.tmp`);
      temporaryFile.write(text);
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    async listFileNames() {
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
  };
}
