import pLimit from 'p-limit';

import { type DriveFile, FakeDriveAccount } from '../dev/fakeDrive';
import { createStation, joinStation, type Login, signIn } from '../dev/logins';
import { createMemoryDevice } from '../dev/memory/memoryDevice';
import type { Account, CloudProvider } from '../src/api/types';
import { Session } from '../src/services/Session';
import { computeSha256 } from './camera';
import type { Cluster } from './Cluster';
import type { FaultCounter } from './FaultCounter';
import { startFaultyProxy } from './faultyProxy';
import { Ledger } from './Ledger';
import { Phone } from './Phone';
import type { Random } from './Random';
import { checkDeletion } from './verification';
import type { Violation } from './violations';

const TIME_ZONE = 'Asia/Vladivostok';

/** A station with two phones, the administrator's first, and a linked drive. */
export class Station {
  readonly ledger = new Ledger(TIME_ZONE);
  readonly phones: Phone[] = [];
  /** Every account that the station has chosen, the current one first. */
  readonly drives: FakeDriveAccount[] = [];
  /** One for each kept photo that a phone has deleted. */
  readonly deletionChecks: Promise<Violation[]>[] = [];
  private linkedDrive?: FakeDriveAccount;
  private readonly listExclusively = pLimit(1);
  private lastListing = Promise.resolve<DriveFile[][]>([]);

  constructor(
    readonly name: string,
    private readonly cluster: Cluster,
    private readonly faultCounter: FaultCounter,
    private readonly random: Random,
  ) {}

  async register(provider: CloudProvider): Promise<void> {
    const administrator = await createStation(await this.signIn('admin'), { timeZone: TIME_ZONE });
    const expert = await joinStation(await this.signIn('expert'), administrator);
    await this.addPhone(administrator);
    await this.addPhone(expert);
    this.chooseNewDrive(provider);
    await this.linkDriveIfNeeded();
  }

  chooseNewDrive(provider: CloudProvider): void {
    const accountName = `${this.name}-${this.drives.length}`;
    this.drives.unshift(new FakeDriveAccount(this.cluster.getUrls(), provider, accountName));
  }

  /** Links a newly chosen account, or relinks when the administrator's phone asks for it. */
  async linkDriveIfNeeded(): Promise<void> {
    const drive = this.drives[0]!;
    const needsLink = (account: Account | null): boolean =>
      drive !== this.linkedDrive || account?.station?.cloudState === 'relinkRequired';
    if (!needsLink(this.phones[0]!.getAccount())) return;
    // The phone may lag behind, and a needless relink would requeue a stuck job.
    const login = await this.signIn('admin');
    if (needsLink(login.account)) this.linkedDrive = await drive.linkStation(login);
  }

  /** Returns each account's files. A cleanup causes hundreds of calls, which share the next listing. */
  listDriveFiles(): Promise<DriveFile[][]> {
    if (this.listExclusively.pendingCount === 0) {
      this.lastListing = this.listExclusively(() =>
        Promise.all(this.drives.map((drive) => drive.listFiles())),
      );
    }
    return this.lastListing;
  }

  private signIn(role: 'admin' | 'expert'): Promise<Login> {
    return signIn(this.cluster.getUrls(), `${role}-${this.name}@example.com`);
  }

  private async addPhone({ token, account }: Login): Promise<void> {
    const name = `${this.name}/${account.user.role}`;
    const random = this.random.createChild(name);
    // A listener accepts one connection per turn of the event loop, too few to share under load.
    const proxyUrl = await startFaultyProxy(
      this.cluster,
      this.faultCounter,
      random.createChild('proxy'),
    );
    const device = createMemoryDevice(proxyUrl);
    await new Session(device).signIn(token, account);

    const { readFile, deleteFile } = device.files;
    device.files.deleteFile = async (path) => {
      const [bytes] = await Promise.all([readFile(path), deleteFile(path)]);
      const photo = bytes && this.ledger.keptPhotosBySha256.get(computeSha256(bytes));
      if (photo) this.deletionChecks.push(checkDeletion(this, photo));
    };

    const phone = new Phone(name, device, this.faultCounter, random, (inspections) =>
      this.ledger.recordShownPhotos(inspections),
    );
    await phone.startApp();
    this.phones.push(phone);
  }
}
