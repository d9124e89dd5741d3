export interface Credit {
  name: string
  /** An SPDX identifier, where the license has one. */
  license: string
  /** The copyright notice and the terms, with a blank line between paragraphs. */
  text: string
}
