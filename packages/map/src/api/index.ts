// The page's access to the server.
export { createApiClient, type ApiClient } from './apiClient';
export {
  createServerConnection,
  type ServerConnection,
} from './serverConnection';
