import axios, {type Method} from 'axios';

export const API_URL = `${window.location.origin}/api`;

export const devApi = async <Answer>(
  method: Method,
  path: string,
  data?: unknown,
) => (await axios<Answer>({method, url: API_URL + path, data})).data;
