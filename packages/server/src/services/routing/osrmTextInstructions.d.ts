// Types for the part of osrm-text-instructions in use; the package has none.
declare module 'osrm-text-instructions' {
  interface InstructionStep {
    maneuver: {
      type: string;
      modifier?: string;
      bearing_after?: number;
      exit?: number;
    };
    mode?: string;
    driving_side?: string;
    name?: string;
    destinations?: string;
    exits?: string;
  }

  interface CompileOptions {
    /** Returns the text for a template token such as `way_name`. */
    formatToken?(token: string, value: string): string;
  }

  export default function createCompiler(version: 'v5'): {
    compile(
      language: 'en',
      step: InstructionStep,
      options?: CompileOptions
    ): string;
  };
}
