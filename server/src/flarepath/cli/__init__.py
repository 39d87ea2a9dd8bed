import atexit
import gc

# Loading the libraries and importing a register allocate millions of objects that stay alive. Searching
# them for cycles, at the default frequency and again at exit, would only delay the command. The
# threshold must be set before those libraries load, so it applies to every command, `serve` included.
gc.set_threshold(100_000)
atexit.register(gc.freeze)
