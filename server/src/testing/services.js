// Throw-away PostgreSQL and SeaweedFS servers, on free loopback ports.
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { openPhotoStore } from "../media/index.js";
import { eventually } from "./eventually.js";

const execute = promisify(execFile);
const scratchFolder = () =>
  fs.mkdtempSync(path.join(os.tmpdir(), "lost-pet-map-service-"));

export async function freePorts(count) {
  const servers = Array.from({ length: count }, () =>
    net.createServer().listen(0, "127.0.0.1"),
  );
  await Promise.all(servers.map((server) => once(server, "listening")));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), "close")));
  return ports;
}

async function postgresTools(folder) {
  const binaries = (await execute("pg_config", ["--bindir"])).stdout.trim();
  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await execute("chown", ["postgres", folder]);
  const asOwner = isRoot ? ["runuser", "-u", "postgres", "--"] : [];
  return (name, ...args) => {
    const [command, ...rest] = [...asOwner, path.join(binaries, name), ...args];
    return execute(command, [...rest, "-D", folder], { cwd: folder });
  };
}

/** Gives its `url`. `crash()` ends it with no checkpoint, and `start()` brings it back. */
export async function startPostgres() {
  const folder = scratchFolder();
  const tool = await postgresTools(folder);
  const [port] = await freePorts(1);
  await tool("initdb", "-Upets", "-Atrust", "-EUTF8", "--locale=C", "-N");
  // Without fsync (-F) it still survives its own crash, and each test's database comes and goes faster.
  const options = `-h 127.0.0.1 -p ${port} -k "" -N 300 -F`;
  const start = () => tool("pg_ctl", "start", "-l", "log", "-o", options);
  const crash = () => tool("pg_ctl", "stop", "-m", "immediate");
  await start();
  return {
    url: `postgres://pets@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async stop() {
      if (fs.existsSync(path.join(folder, "postmaster.pid"))) await crash();
      fs.rmSync(folder, { recursive: true });
    },
  };
}

const SEAWEED_PORTS = ["s3", "master", "volume", "filer"].flatMap((part) => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);

/** Gives its `url` once it has taken a write. It needs `weed` on the PATH. */
export async function startSeaweed() {
  const folder = scratchFolder();
  const ports = await freePorts(SEAWEED_PORTS.length);
  const child = spawn(
    "weed",
    [
      `-logdir=${folder}`,
      "server",
      "-s3",
      "-ip=127.0.0.1",
      `-dir=${folder}`,
      "-s3.port.iceberg=0",
      "-master.volumeSizeLimitMB=64",
      "-volume.max=100",
      "-volume.minFreeSpace=50MiB",
      ...SEAWEED_PORTS.map((flag, at) => `${flag}=${ports[at]}`),
    ],
    {
      cwd: folder,
      stdio: "ignore",
      env: {
        PATH: process.env.PATH,
        AWS_ACCESS_KEY_ID: "pets",
        AWS_SECRET_ACCESS_KEY: "scratch-secret",
      },
    },
  );
  await once(child, "spawn");
  const exited = once(child, "exit");
  async function stop() {
    child.kill("SIGKILL");
    await exited;
    fs.rmSync(folder, { recursive: true });
  }

  const url = `http://pets:scratch-secret@127.0.0.1:${ports[0]}/photos`;
  await eventually(async () => {
    const store = await openPhotoStore({ s3Url: url });
    await store.put("first-write", Buffer.from("ready"));
  }, 120_000).catch(async (error) => {
    await stop();
    throw error;
  });
  return { url, stop };
}
