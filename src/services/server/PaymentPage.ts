/** The in-app browser that shows the processor's hosted page. */
export interface PaymentPage {
  /** May resolve when the page opens or when it closes, depending on the platform. */
  openPage(url: string): Promise<void>;
  /** Closes the page where the platform allows it. No open page is no error. */
  closePage(): Promise<void>;
}
