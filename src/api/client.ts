import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = axios.create({timeout: REQUEST_TIMEOUT_MS});

// A captive portal answers every request with status 200 and its own HTML page.
apiClient.interceptors.response.use(response => {
  const hasJsonBody =
    typeof response.data === 'object' && response.data !== null;
  if (response.status !== 204 && !hasJsonBody) {
    throw new Error(`Response body of ${response.config.url} is not JSON`);
  }
  return response;
});

export function configureApi(baseUrl: string): void {
  apiClient.defaults.baseURL = baseUrl;
  // NetInfo's reachability probe calls a third-party host. The app's own requests replace it.
  NetInfo.configure({reachabilityShouldRun: () => false});
}

export function isNotFoundError(error: unknown): boolean {
  return axios.isAxiosError(error) && error.response?.status === 404;
}
