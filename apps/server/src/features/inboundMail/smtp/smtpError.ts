/** A refusal that reaches the SMTP client with its reply code and `message`. */
export class SmtpError extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}
