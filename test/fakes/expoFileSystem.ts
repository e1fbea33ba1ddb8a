/** An in-memory stand-in for the parts of expo-file-system that the adapters call. */
export const fileContents = new Map<string, { content: string | Uint8Array; encoding?: string }>();
export const Paths = { cache: 'file:///cache' };

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get exists(): boolean {
    return this.listUris().length > 0;
  }

  delete(): void {
    if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
    this.listUris().forEach((uri) => fileContents.delete(uri));
  }

  protected listUris(): string[] {
    return [...fileContents.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
  }
}

export class File extends Entry {
  write(content: string | Uint8Array, options?: { encoding: string }): void {
    fileContents.set(this.uri, { content, ...options });
  }

  async move(destination: File): Promise<void> {
    const stored = fileContents.get(this.uri);
    this.delete();
    fileContents.set(destination.uri, stored!);
  }
}

export class Directory extends Entry {
  create(): void {}

  list(): File[] {
    return this.listUris().map((uri) => new File(uri));
  }
}
