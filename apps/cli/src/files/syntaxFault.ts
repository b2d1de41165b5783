import { printParseErrorCode, visit } from 'jsonc-parser';

/** This parser would take seconds over a longer text. */
const MAX_LENGTH = 4 * 2 ** 20;

/** The first fault's line, column and kind, which `JSON.parse` does not give. Null when they are not found. */
export const locateSyntaxFault = (text: string): string | null => {
  if (text.length > MAX_LENGTH) return null;
  try {
    visit(
      text,
      {
        onError: (code, offset, _length, line, column) => {
          const fault = printParseErrorCode(code).replace(/\B[A-Z]/g, ' $&');
          const found = offset < text.length ? JSON.stringify(text.slice(offset, offset + 20)) : 'the end of the file';
          // Throwing is the only way to stop the visit.
          throw new SyntaxError(`line ${line + 1}, column ${column + 1}: ${fault.toLowerCase()} at ${found}`);
        },
      },
      { disallowComments: true },
    );
  } catch (error) {
    if (error instanceof SyntaxError) return error.message;
  }
  return null;
};
