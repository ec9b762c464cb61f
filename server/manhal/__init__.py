import gc

# Set before any other import: start-up allocates mostly long-lived objects, and at the default
# threshold of 700 the collector rescans them for about half a second.
gc.set_threshold(50_000)
