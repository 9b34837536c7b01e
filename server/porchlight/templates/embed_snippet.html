<iframe src="{{ frame_url }}" title="Request a quote" height="760" style="width: 100%; border: 0; border-radius: 16px"></iframe>
<script src="{{ script_url }}" async></script>
