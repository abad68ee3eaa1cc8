// The addresses and paths that integration tests and benchmarks run against.
type VariableName =
  | 'DATA_DIRECTORY'
  | 'OSRM_URL'
  | 'NOMINATIM_URL'
  | 'DATABASE_URL'
  | 'ENGINE_LOG_DIRECTORY'
  | 'TEST_DATA_DIRECTORY';

export function readVariable(name: VariableName): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} must be set; see docs/development.md`);
  return value;
}
