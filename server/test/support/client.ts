import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

/** The fields come before the file, as the server asks. */
export function formWithFile(fields: Record<string, string>, name, bytes) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.set(field, value);
  form.set('file', new Blob([bytes]), name);
  return form;
}

/** A caller of the real API. `get`, `post` and the rest fail on a refusal; `call` hands any answer back. */
export class Client {
  token;
  user;

  constructor(
    public server: { url: string; onAnswer?: (method: string, path: string, answer) => void },
    session?,
  ) {
    Object.assign(this, session);
  }

  get id() {
    return this.user.id;
  }

  /** The same account, calling another server. */
  at(server) {
    return new Client(server, { token: this.token, user: this.user });
  }

  async call(method, path, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString();
    const parsed = response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : undefined;
    const answer = { status: response.status, headers: response.headers, body: parsed, text, bytes };
    this.server.onAnswer?.(method, path, answer);
    return answer;
  }

  async succeed(method, path, body?, headers?) {
    const answer = await this.call(method, path, body, headers);
    if (answer.status >= 300) throw new Error(`${method} ${path} gave ${answer.status}: ${answer.text}`);
    return answer.body;
  }

  get = (path) => this.succeed('GET', path);
  post = (path, body?, headers?) => this.succeed('POST', path, body, headers);
  patch = (path, body) => this.succeed('PATCH', path, body);
  delete = (path) => this.succeed('DELETE', path);

  /** Every item of a list, page by page. */
  async all(path, limit = 100) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await this.get(
        `${path}${path.includes('?') ? '&' : '?'}limit=${limit}${cursor && `&cursor=${cursor}`}`,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  /** What this account has been told, oldest first: the detail where there is one, else the type. */
  async told(tenderId?) {
    const items = await this.all('/notifications');
    return items
      .filter((item) => !tenderId || item.tenderId === tenderId)
      .map((item) => item.detail ?? item.type)
      .reverse();
  }

  tryUpload(ownerType, ownerId, name, bytes, headers?) {
    return this.call('POST', '/attachments', formWithFile({ ownerType, ownerId }, name, bytes), headers);
  }

  async upload(ownerType, ownerId, name, bytes) {
    const answer = await this.tryUpload(ownerType, ownerId, name, bytes);
    if (answer.status !== 200) throw new Error(`Uploading ${name} gave ${answer.status}: ${answer.text}`);
    return answer.body;
  }
}

/** News of others' new tenders comes at no fixed moment, so a test's supplier gets it only if it asks. */
export async function signUp(server, role, profile = {}) {
  const account = {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    role,
    orgName: `A ${role}`,
    categories: ['Metals'],
    city: 'Leeds',
    wantsNewTenders: false,
    ...profile,
  };
  return new Client(server, await new Client(server).post('/auth/signup', account));
}
