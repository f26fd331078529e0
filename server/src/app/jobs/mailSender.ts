import { setTimeout as delay } from 'node:timers/promises';

import { SECOND, type MailFate } from '@tender/models';

import { nextMail, renewLease, retryOrGiveUp, settle, takeLease } from './mailQueue';
import { compose, withdrawLink } from '../../documents/letters/compose';
import { mailOf } from '../../documents/letters/letter';
import type { QueuedMail } from '../../platform/database/tables';
import { CONNECTIONS, openSmtp, type Smtp } from '../../platform/smtp/connection';
import { isSmtpError, judgeFailure, withoutAddresses } from '../../platform/smtp/failures';
import type { MailSettings } from '../../platform/smtp/settings';
import type { Context } from '../../purchase/context';

const IDLE_PAUSE = SECOND / 4;
const RENEWAL_PAUSE = 5 * SECOND;
/** How long a stop waits for the mail that is under way. Cut off at its last word, it would arrive twice. */
const STOP_GRACE = SECOND;

type Outcome = MailFate | null | 'retry';

/** Empties the outbox, a few mails at a time. It never waits for the mail server inside a transaction. */
export class Sender {
  private readonly smtp: Smtp;
  private readonly underWay = new Map<string, { cutOff: AbortController; done: Promise<void> }>();
  private readonly running: Promise<void>;
  private isStopping = false;
  private lastComplaint = '';
  private lastSenderId = '';
  /** Whether the mail server has taken any mail from this process. */
  private isKnownToRelay = false;

  constructor(
    private readonly context: Context,
    private readonly settings: MailSettings,
  ) {
    this.smtp = openSmtp(settings, context.publicUrl());
    this.running = this.run();
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    const grace = setTimeout(() => this.underWay.forEach(({ cutOff }) => cutOff.abort()), STOP_GRACE);
    await this.running;
    await Promise.all(this.endings());
    clearTimeout(grace);
    this.smtp.close();
  }

  private async run(): Promise<void> {
    while (!this.isStopping) {
      await this.startDue().catch(this.complain);
      await Promise.race([delay(IDLE_PAUSE), ...this.endings()]);
    }
  }

  private async startDue(): Promise<void> {
    while (this.underWay.size < CONNECTIONS && !this.isStopping) {
      const mail = await nextMail(this.context, {
        lastSenderId: this.lastSenderId,
        underWay: [...this.underWay.keys()],
      });
      if (!mail) return;
      this.lastSenderId = mail.senderId ?? this.lastSenderId;
      const cutOff = new AbortController();
      const done = this.handle(mail, cutOff)
        .catch(this.complain)
        .finally(() => this.underWay.delete(mail.id));
      this.underWay.set(mail.id, { cutOff, done });
    }
  }

  private async handle(due: QueuedMail, cutOff: AbortController): Promise<void> {
    const mail = await takeLease(this.context, due);
    if (!mail) return;
    const renewal = setInterval(() => {
      renewLease(this.context, mail).then((isHeld) => isHeld || cutOff.abort(), this.complain);
    }, RENEWAL_PAUSE);
    const outcome = await this.attempt(mail, cutOff.signal).catch(async (error: unknown): Promise<Outcome> => {
      await this.complain(error);
      return 'retry';
    });
    await this.record(mail, outcome).finally(() => clearInterval(renewal));
  }

  private async attempt(mail: QueuedMail, signal: AbortSignal): Promise<Outcome> {
    const letter = await compose(this.context, mail);
    if (letter === null || letter === 'stopped') return letter;
    try {
      await this.smtp.send(mail.address, mailOf(letter), { id: mail.id, signal });
      this.lastComplaint = '';
      this.isKnownToRelay = true;
      return 'sent';
    } catch (error) {
      if (signal.aborted) return 'retry';
      if (!isSmtpError(error)) throw error;
      const { isOwn, isFinal, mayHaveArrived, explanation } = judgeFailure(error, this.settings, this.isKnownToRelay);
      if (!mayHaveArrived) await withdrawLink(this.context, letter);
      const complaint = new Error(withoutAddresses(explanation));
      if (!isOwn) throw complaint;
      this.report(complaint);
      return isFinal ? 'refused' : 'retry';
    }
  }

  /** Keeps at it while the database is away, or a mail that has gone would go again. */
  private async record(mail: QueuedMail, outcome: Outcome): Promise<void> {
    do {
      try {
        return await (outcome === 'retry' ? retryOrGiveUp(this.context, mail) : settle(this.context, mail, outcome));
      } catch (error) {
        await this.complain(error);
      }
    } while (!this.isStopping);
  }

  /** For a fault that the next mail would meet too: a long queue must not race through it. */
  private readonly complain = (error: unknown): Promise<void> => {
    this.report(error);
    return delay(SECOND);
  };

  /** A lasting fault is logged once. */
  private report(error: unknown): void {
    if (String(error) !== this.lastComplaint) this.context.reportError(error);
    this.lastComplaint = String(error);
  }

  private endings(): Promise<void>[] {
    return [...this.underWay.values()].map(({ done }) => done);
  }
}
