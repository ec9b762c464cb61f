export interface Http {
  /** The API's address, without a trailing slash. */
  baseUrl: string;
  /** Must support streamed response bodies. */
  fetch(url: string, init?: RequestInit): Promise<Response>;
}
