// Hermes has these, but React Native's types leave them out.

declare function btoa(bytes: string): string;

declare class TextEncoder {
  encode(text: string): Uint8Array;
}
