import { once } from 'node:events';
import { request } from 'node:http';

const part = (name) => `--b\r\nContent-Disposition: form-data; name="${name}"`;

/** An upload to a tender, of no stated length, whose file's bytes the test writes itself. */
export function startUpload(buyer, tender, options = {}) {
  const upload = request(`${buyer.server.url}/attachments`, {
    method: 'POST',
    headers: { authorization: `Bearer ${buyer.token}`, 'content-type': 'multipart/form-data; boundary=b' },
    ...options,
  });
  upload.write(
    `${part('ownerType')}\r\n\r\ntender\r\n${part('ownerId')}\r\n\r\n${tender.id}\r\n${part('file')}; filename="a.pdf"\r\n\r\n`,
  );
  return upload;
}

/** Gives the status of the answer. */
export async function finishUpload(upload) {
  const [response] = await once(upload.end('\r\n--b--\r\n'), 'response');
  return response.resume().statusCode;
}
