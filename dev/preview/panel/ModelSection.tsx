import { previewServices } from '../services/previewServices';

export function ModelSection() {
  return (
    <section>
      <h2>On-device model</h2>
      <label>
        <input
          type="checkbox"
          defaultChecked
          onChange={event => previewServices.systemModel.setReady(event.target.checked)}
        />{' '}
        The stand-in model is ready
      </label>
    </section>
  );
}
