# The parts of .ci/run, and what each waits for. The rest runs side by side.
.PHONY: all packages build test postgres hosted git-installs tarball-installs installs

# Where SQLite has to be compiled, this takes a quarter of the time.
export CFLAGS = -O0
export CXXFLAGS = -O0
# The bundler, the linter and the compilers then spend less time collecting garbage.
export NODE_OPTIONS += --max-semi-space-size=64
# SQLite's install script looks here before it compiles.
export npm_config_better_sqlite3_local_prebuilds = $(SCRATCH)
unexport MAKEFLAGS

all: test postgres hosted installs

packages:
	node scripts/install.js
	.ci/pack-sqlite "$(SCRATCH)"

build: packages
	npm run build

test: build
	npm test

postgres: build
	.ci/postgres

hosted: build
	.ci/hosted

# These build in clones of their own, and have no time limit, so they take the cores that are idle.
git-installs:
	nice .ci/install "git+file://$$PWD#$$(git rev-parse HEAD)" "$(SCRATCH)/git"

tarball-installs: build
	.ci/install "$(SCRATCH)/$$(npm pack --silent --pack-destination "$(SCRATCH)")" "$(SCRATCH)/tarball"

installs: git-installs tarball-installs
	.ci/use-installs "$(SCRATCH)/git" "$(SCRATCH)/tarball"
