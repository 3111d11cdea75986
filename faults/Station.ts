import { FakeDriveAccount } from '../dev/fakeDrive';
import { createStation, joinStation, type Login, signIn } from '../dev/logins';
import { createMemoryDevice } from '../dev/memory/memoryDevice';
import type { CloudProvider } from '../src/api/types';
import { Session } from '../src/services/Session';
import { computeSha256 } from './camera';
import type { Cluster } from './Cluster';
import type { FaultCounter } from './FaultCounter';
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

  constructor(
    readonly name: string,
    private readonly cluster: Cluster,
    private readonly faultCounter: FaultCounter,
    private readonly random: Random,
  ) {}

  async register(provider: CloudProvider, proxyUrl: string): Promise<void> {
    const administrator = await createStation(await this.signIn('admin'), { timeZone: TIME_ZONE });
    const expert = await joinStation(await this.signIn('expert'), administrator);
    await this.addPhone(administrator, proxyUrl);
    await this.addPhone(expert, proxyUrl);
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
    const cloudState = this.phones[0]!.getAccount()?.station?.cloudState;
    if (drive === this.linkedDrive && cloudState !== 'relinkRequired') return;
    this.linkedDrive = await drive.linkStation(await this.signIn('admin'));
  }

  private signIn(role: 'admin' | 'expert'): Promise<Login> {
    return signIn(this.cluster.getUrls(), `${role}-${this.name}@example.com`);
  }

  private async addPhone({ token, account }: Login, proxyUrl: string): Promise<void> {
    const device = createMemoryDevice(proxyUrl);
    await new Session(device).signIn(token, account);

    const { readFile, deleteFile } = device.files;
    device.files.deleteFile = async (path) => {
      const [bytes] = await Promise.all([readFile(path), deleteFile(path)]);
      const photo = bytes && this.ledger.keptPhotosBySha256.get(computeSha256(bytes));
      if (photo) this.deletionChecks.push(checkDeletion(this, photo));
    };

    const name = `${this.name}/${account.user.role}`;
    const random = this.random.createChild(name);
    const phone = new Phone(name, device, this.faultCounter, random, (inspections) =>
      this.ledger.recordShownPhotos(inspections),
    );
    await phone.startApp();
    this.phones.push(phone);
  }
}
