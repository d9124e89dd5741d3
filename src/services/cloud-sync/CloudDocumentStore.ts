/** Named text documents in the user's private area of the platform cloud. */
export interface CloudDocumentStore {
  requestAccess: () => Promise<void>
  /** Resolves with null only when the cloud confirms that there is none. */
  readDocument: (name: string) => Promise<string | null>
  /** If several devices create the same document, the first one's is read. */
  createDocument: (name: string, content: string) => Promise<void>
  /** Creates or replaces the document. */
  writeDocument: (name: string, content: string) => Promise<void>
}
