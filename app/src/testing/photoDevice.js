// A phone's disk, pickers and resizer. Import it before the code under test.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import NodeFormData from "form-data";
import sharp from "sharp";

const root = fs.mkdtempSync(path.join(os.tmpdir(), "lost-pet-phone-"));
afterAll(() => fs.rmSync(root, { recursive: true, force: true }));

let appFolder = path.join(root, "app");
let made = 0;
const folder = (name) => {
  fs.mkdirSync(path.join(appFolder, name), { recursive: true });
  return path.join(appFolder, name);
};
const toUri = (file) => pathToFileURL(file).href;

function inCache(bytes) {
  const file = path.join(folder("cache"), `${++made}.jpg`);
  fs.writeFileSync(file, bytes);
  return toUri(file);
}

class Item {
  constructor(base, ...names) {
    this.path = path.join(fileURLToPath(base), ...names);
    this.uri = toUri(this.path);
    this.name = path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  get parentDirectory() {
    return new Item(toUri(path.dirname(this.path)));
  }
  create = () => fs.mkdirSync(this.path, { recursive: true });
  delete = () => fs.rmSync(this.path, { recursive: true });
  move = async (target) => fs.renameSync(this.path, target.path);
}

jest.doMock("expo-file-system", () => ({
  File: Item,
  Directory: Item,
  Paths: {
    get cache() {
      return { uri: toUri(folder("cache")) };
    },
    get document() {
      return toUri(folder("documents"));
    },
  },
}));

export const picker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  launchCameraAsync: jest.fn(() => picked(1)),
  launchImageLibraryAsync: jest.fn((asked) => picked(asked.selectionLimit)),
  getPendingResultAsync: jest.fn(async () => null),
};
jest.doMock("expo-image-picker", () => picker);

export const createResizedImage = jest.fn(async (uri, width, height) => ({
  uri: inCache(
    await sharp(fileURLToPath(uri))
      .resize(width, height, { fit: "inside", withoutEnlargement: true })
      .jpeg()
      .toBuffer(),
  ),
}));
jest.doMock("@bam.tech/react-native-image-resizer", () => ({
  __esModule: true,
  default: { createResizedImage },
}));

// React Native reads a part's file as it sends it.
globalThis.FormData = class extends NodeFormData {
  append(field, { uri, name, type }) {
    super.append(field, fs.readFileSync(fileURLToPath(uri)), {
      filename: name,
      contentType: type,
    });
  }
};

/** A picker's answer: `count` pictures, then a file for each of `otherFiles`. Labels say JPEG, bytes PNG. */
export async function picked(count, ...otherFiles) {
  const create = { width: 64, height: 48, channels: 3, background: "peru" };
  const png = await sharp({ create }).png().toBuffer();
  return {
    canceled: false,
    assets: [...Array(count).fill(png), ...otherFiles].map((bytes) => ({
      uri: inCache(bytes),
      mimeType: "image/jpeg",
    })),
  };
}

/** What an update of the app does on iOS, and a full disk on any phone. */
export function emptyCacheAndMoveApp() {
  fs.rmSync(folder("cache"), { recursive: true });
  const next = path.join(root, `app-${++made}`);
  fs.renameSync(appFolder, next);
  appFolder = next;
}

export const keptPhotosOf = ({ id }) =>
  fs.readdirSync(folder(`documents/photos/${id}`));
