import { buffer } from "node:stream/consumers";
import { Client } from "minio";

async function ensureBucket(client, bucket) {
  if (await client.bucketExists(bucket)) return;
  await client.makeBucket(bucket).catch(async (error) => {
    // Another server that started at the same moment may have made it.
    if (!(await client.bucketExists(bucket))) throw error;
  });
}

export async function openS3Store(address) {
  const url = new URL(address);
  const bucket = url.pathname.replaceAll("/", "");
  const client = new Client({
    endPoint: url.hostname,
    port: Number(url.port) || undefined,
    useSSL: url.protocol === "https:",
    accessKey: decodeURIComponent(url.username),
    secretKey: decodeURIComponent(url.password),
  });
  await ensureBucket(client, bucket).catch((cause) => {
    throw new Error(
      `the photo store in S3_URL did not open: ${cause.message || cause.code}`,
      { cause },
    );
  });

  return {
    put: (name, bytes) =>
      client.putObject(bucket, name, bytes, bytes.length, {
        "Content-Type": "image/jpeg",
      }),
    get: (name) =>
      client.getObject(bucket, name).then(buffer, (error) => {
        if (error.code === "NoSuchKey") return null;
        throw error;
      }),
    remove: (name) => client.removeObject(bucket, name),
  };
}
