import CheckoutForm from './CheckoutForm';
import PendingStep from './PendingStep';
import useChoice from './useChoice';
import usePayment from './usePayment';

/**
 * A whole screen that collects `amount`. `pay(choice, refused)` sends {method,
 * rewardPart} with {details, save} or {savedMethodId}, and resolves to the recharge;
 * `refused` is the last one, if it failed. `summary` is the confirmation's rows, and
 * `detail` a line beside the total. With `confirmAtOnce`, a method that needs no typing
 * goes straight to the slide. `saveAtFirst` is for a user who came to save a method.
 */
export default function Checkout({ pay, onPaid, saveAtFirst, ...page }) {
  const choice = useChoice(page.amount, saveAtFirst);
  const progress = usePayment({ pay, onPaid });
  return progress.pending ? (
    <PendingStep title={page.title} progress={progress} />
  ) : (
    <CheckoutForm {...page} choice={choice} progress={progress} />
  );
}
